<resources>
    <color name="background">#1A1A2E</color>
    <color name="fill">#2F74CC</color>
    <color name="brand_start">#4A90E2</color>
    <color name="brand_end">#6C5CE7</color>
</resources>
