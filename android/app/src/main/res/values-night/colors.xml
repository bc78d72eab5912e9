<resources>
    <color name="background">#0B141F</color>
    <color name="primary">#74ACDF</color>
</resources>
