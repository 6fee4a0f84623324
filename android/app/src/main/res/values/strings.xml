<resources>
    <string name="app_name">Nextbell</string>
</resources>
