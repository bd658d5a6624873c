<!-- The rules of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <include domain="file" path="projects" />
</full-backup-content>
