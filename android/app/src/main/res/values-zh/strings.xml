<resources>
    <string name="app_name">下一面</string>
</resources>
