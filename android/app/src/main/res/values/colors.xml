<resources>
    <color name="accent">#08820E</color>
    <color name="background">#FFFFFF</color>
</resources>
