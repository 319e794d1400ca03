<resources>
    <!-- The dark tokens of src/theme, for what Android draws itself. -->
    <color name="launch_background">#0F3443</color>
    <color name="card">#172A42</color>
    <color name="text">#F0F6FC</color>
    <color name="muted">#A9BDD0</color>
    <color name="accent">#9CC4FF</color>
</resources>
