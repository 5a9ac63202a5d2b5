<resources>
    <string name="app_name" translatable="false">Doorlight</string>
</resources>
