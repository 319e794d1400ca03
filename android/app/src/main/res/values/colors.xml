<resources>
    <!-- The light tokens of src/theme, for what Android draws itself. -->
    <color name="launch_background">#B1F0F7</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#14213A</color>
    <color name="muted">#4B5A6B</color>
    <color name="accent">#133E87</color>
</resources>
