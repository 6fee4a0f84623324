<resources>
    <string name="app_name">下一堂</string>
</resources>
