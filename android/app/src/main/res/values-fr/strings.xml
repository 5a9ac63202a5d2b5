<resources>
    <string name="widget_small">Une personne</string>
    <string name="widget_medium">Jusqu’à 4 personnes</string>
    <string name="widget_large">Jusqu’à 8 personnes</string>
    <string name="widget_description">Voyez qui est en appel avant de frapper.</string>
    <string name="widget_placeholder">Vérification…</string>
</resources>
