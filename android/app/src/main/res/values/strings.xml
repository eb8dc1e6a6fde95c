<resources>
    <string name="app_name">Hallnote</string>
</resources>
