<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F2F2FA</color>
    <color name="accent">#5566DD</color>
    <color name="logo_background">#5566DD</color>
</resources>
