<resources>
    <color name="canvas">#101010</color>
    <color name="launch_logo">#e2e8f0</color>
</resources>
