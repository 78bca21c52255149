<resources>
    <string name="app_name">Meander</string>
</resources>
