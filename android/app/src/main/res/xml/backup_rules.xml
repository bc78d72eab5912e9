<!-- Up to Android 11. Only settings and bookmarks are backed up: no location history, no map pack. -->
<full-backup-content>
    <include domain="file" path="mmkv" />
</full-backup-content>
