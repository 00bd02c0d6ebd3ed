<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Próximo aviso</string>
    <string name="widget_description">Consulta tu próximo aviso y pausa o reanuda con un toque.</string>
    <string name="widget_open_app">Abre Emberbell para empezar</string>
    <string name="widget_preview_state">Activo</string>
    <string name="widget_preview_caption">Próximo aviso</string>
    <string name="widget_preview_button">Pausar</string>
</resources>
