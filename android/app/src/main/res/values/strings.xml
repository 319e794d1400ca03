<resources>
    <string name="app_name">Lull</string>
</resources>
