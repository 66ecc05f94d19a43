// Function discovery doesn't inherit the environment, and firebase-admin would probe for a cloud.
process.env.METADATA_SERVER_DETECTION = 'none';
