<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The sign-in token is left out: its key never leaves the device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv/save" />
        <include domain="file" path="mmkv/save.crc" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/save" />
        <include domain="file" path="mmkv/save.crc" />
    </device-transfer>
</data-extraction-rules>
