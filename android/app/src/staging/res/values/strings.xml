<resources>
    <string name="app_name">Baqueano Staging</string>
</resources>
