<resources>
    <string name="app_name">Baqueano</string>
</resources>
