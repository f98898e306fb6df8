<resources>
    <color name="background">#0d1017</color>
</resources>
