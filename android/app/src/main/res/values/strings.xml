<resources>
    <string name="app_name">Teeyori</string>
</resources>
