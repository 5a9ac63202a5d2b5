<resources>
    <string name="app_name" translatable="false">Doorlight</string>
    <string name="widget_small">One person</string>
    <string name="widget_medium">Up to 4 people</string>
    <string name="widget_large">Up to 8 people</string>
    <string name="widget_description">See who is on a call before you knock.</string>
    <string name="widget_placeholder">Checking…</string>
</resources>
