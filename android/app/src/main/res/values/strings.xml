<resources>
    <string name="app_name">Milepost</string>
</resources>
