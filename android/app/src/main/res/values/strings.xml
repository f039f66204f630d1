<resources>
    <string name="app_name">Evenday</string>
</resources>
