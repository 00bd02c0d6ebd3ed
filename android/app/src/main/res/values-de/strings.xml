<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Nächstes Signal</string>
    <string name="widget_description">Dein nächstes Signal im Blick. Einmal tippen zum Pausieren oder Fortsetzen.</string>
    <string name="widget_open_app">Öffne Emberbell, um loszulegen</string>
    <string name="widget_preview_state">Aktiv</string>
    <string name="widget_preview_caption">Nächstes Signal</string>
    <string name="widget_preview_button">Pausieren</string>
</resources>
