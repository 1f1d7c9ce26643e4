<resources>
    <string name="app_name">Carreau</string>
</resources>
