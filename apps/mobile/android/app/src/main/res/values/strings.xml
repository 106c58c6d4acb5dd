<resources>
    <string name="app_name">Fudemichi</string>
</resources>
