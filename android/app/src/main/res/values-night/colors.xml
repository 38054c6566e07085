<resources>
    <color name="background">#151314</color>
</resources>
