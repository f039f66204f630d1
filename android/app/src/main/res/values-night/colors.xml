<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0F0F16</color>
    <color name="accent">#9AA6FF</color>
</resources>
