<resources>
    <string name="app_name">Rollcall</string>
</resources>
