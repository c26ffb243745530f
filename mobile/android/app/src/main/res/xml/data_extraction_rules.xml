<?xml version="1.0" encoding="utf-8"?>
<!-- Since Android 12, allowBackup="false" does not stop a transfer from copying the enrollment to another tablet. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
