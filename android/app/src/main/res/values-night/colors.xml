<resources>
    <color name="page">#0D0F12</color>
    <color name="surface">#171A1F</color>
    <color name="raised">#21252C</color>
    <color name="line">#2D323B</color>
    <color name="text">#EEF0F3</color>
    <color name="text_quiet">#98A0AC</color>
    <color name="brand">#66A3FF</color>
    <color name="brand_wash">#253347</color>
    <color name="on_brand">#08152A</color>
</resources>
