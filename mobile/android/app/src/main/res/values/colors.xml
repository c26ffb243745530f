<resources>
    <color name="canvas">#f9fafb</color>
    <color name="launch_logo">#0f172a</color>
    <color name="ic_launcher_background">#0f172a</color>
</resources>
