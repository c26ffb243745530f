<resources>
    <string name="app_name">Tabard</string>
</resources>
