<!--
  Android 12 and later. A backup holds each project's audio and snapshot, from which the app rebuilds its
  database. The session is left out, because its encryption key cannot leave the device.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="projects" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="projects" />
    </device-transfer>
</data-extraction-rules>
