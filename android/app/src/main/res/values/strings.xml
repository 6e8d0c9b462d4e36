<resources>
    <string name="app_name">NextRound</string>
</resources>
