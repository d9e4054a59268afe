<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- A direct move to a new phone passes no server, so the library goes along. -->
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
