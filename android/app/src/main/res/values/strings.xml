<resources>
    <string name="app_name">Emberbell</string>
</resources>
