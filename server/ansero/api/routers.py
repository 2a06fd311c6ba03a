from ansero.features.appointments import router as appointments
from ansero.features.auth import router as auth
from ansero.features.companies import router as companies
from ansero.features.connections import router as connections
from ansero.features.contacts import router as contacts
from ansero.features.conversations import router as conversations
from ansero.features.deals import router as deals
from ansero.features.health import router as health
from ansero.features.media import router as media
from ansero.features.messages import router as messages
from ansero.features.notifications import router as notifications
from ansero.features.password_resets import router as password_resets
from ansero.features.pipeline_stages import router as pipeline_stages
from ansero.features.professionals import router as professionals
from ansero.features.queues import router as queues
from ansero.features.quick_replies import router as quick_replies
from ansero.features.ratings import router as ratings
from ansero.features.reports import router as reports
from ansero.features.scheduled_messages import router as scheduled_messages
from ansero.features.stickers import router as stickers
from ansero.features.tags import router as tags
from ansero.features.team_chat import router as team_chat
from ansero.features.templates import router as templates
from ansero.features.users import router as users
from ansero.features.webchat import router as webchat
from ansero.features.webhooks import router as webhooks
from ansero.realtime import router as realtime

# Routers are matched in order, and webhooks are the most frequent requests.
ROUTERS = [
    webhooks.router,
    appointments.router,
    auth.router,
    companies.router,
    connections.router,
    contacts.router,
    conversations.router,
    deals.router,
    health.router,
    media.router,
    messages.router,
    notifications.router,
    password_resets.router,
    pipeline_stages.router,
    professionals.router,
    queues.router,
    quick_replies.router,
    realtime.router,
    ratings.router,
    reports.router,
    scheduled_messages.router,
    stickers.router,
    tags.router,
    team_chat.router,
    templates.router,
    users.router,
    webchat.router,
]
