<resources>
    <string name="app_name">Tabard Dev</string>
</resources>
