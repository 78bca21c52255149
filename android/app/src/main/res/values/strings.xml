<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Meander</string>

    <string name="widget_small_name">Small line</string>
    <string name="widget_small_description">Your line and what comes next.</string>
    <string name="widget_medium_name">Medium line</string>
    <string name="widget_medium_description">Your day, week, month or year along the line you drew.</string>
    <string name="widget_large_name">Large line</string>
    <string name="widget_large_description">Your whole drawing, with room for more event names.</string>
    <string name="widget_open_to_draw">Open to draw</string>
    <string name="widget_open_to_refresh">Open to refresh</string>

    <string name="widget_configuration_title">Widget</string>
    <string name="widget_configuration_subtitle">Choose which of your lines this widget shows.</string>
    <string name="mode_day">Day</string>
    <string name="mode_week">Week</string>
    <string name="mode_month">Month</string>
    <string name="mode_year">Year</string>
    <string name="cancel">Cancel</string>
    <string name="save">Save</string>
</resources>
