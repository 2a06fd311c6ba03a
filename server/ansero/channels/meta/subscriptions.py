from ansero.core.enums import Channel

WEBHOOK_FIELDS = {
    Channel.WHATSAPP_OFFICIAL: [
        "messages",
        "message_template_status_update",
        "account_update",
        "account_review_update",
        "smb_message_echoes",
        "standby",
    ],
    Channel.MESSENGER: [
        "messages",
        "message_echoes",
        "message_deliveries",
        "message_reads",
        "message_reactions",
        "message_edits",
        "messaging_postbacks",
        "messaging_referrals",
        "messaging_policy_enforcement",
        "standby",
    ],
    Channel.INSTAGRAM: [
        "messages",
        "message_reactions",
        "message_edit",
        "messaging_seen",
        "messaging_postbacks",
        "messaging_referral",
    ],
}

META_CHANNELS = list(WEBHOOK_FIELDS)
