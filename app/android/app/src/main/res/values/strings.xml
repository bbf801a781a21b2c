<resources>
    <string name="app_name">B2B Ordering</string>
</resources>
