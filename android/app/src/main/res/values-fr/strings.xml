<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Prochain signal</string>
    <string name="widget_description">Consultez votre prochain signal, mettez en pause ou reprenez d’un geste.</string>
    <string name="widget_open_app">Ouvrez Emberbell pour commencer</string>
    <string name="widget_preview_state">Actif</string>
    <string name="widget_preview_caption">Prochain signal</string>
    <string name="widget_preview_button">Pause</string>
</resources>
