<resources>
    <color name="background">#F4F7FA</color>
    <color name="primary">#0C5FA0</color>
</resources>
