<resources>
    <string name="app_name">TapAboard</string>
</resources>
