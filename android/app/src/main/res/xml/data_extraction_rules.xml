<!-- From Android 12. Location history moves to a new phone by direct transfer, never by cloud. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
        <include domain="file" path="history" />
    </device-transfer>
</data-extraction-rules>
