<resources>
    <string name="app_name">Amberline</string>
</resources>
