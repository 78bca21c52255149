<?xml version="1.0" encoding="utf-8"?>
<!-- Copies of darkColors in src/theme/colors.ts. -->
<resources>
    <color name="accent">#2EBDFF</color>
    <color name="accent_fill">#06283A</color>
    <color name="accent_text">#00212F</color>
    <color name="background">#000000</color>
    <color name="card">#1C1C1E</color>
    <color name="grouped_background">#000000</color>
    <color name="line_elapsed">#48484A</color>
    <color name="line_remaining">#F5F5F7</color>
    <color name="now_tick">#FF453A</color>
    <color name="separator">#48484A</color>
    <color name="text_primary">#F5F5F7</color>
    <color name="text_secondary">#98989F</color>
    <color name="widget_background">#1C1C1E</color>
    <color name="widget_header">#FF453A</color>
</resources>
