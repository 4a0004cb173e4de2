"""Create the feedback, owner account and rate limit tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

feedback_status = sa.Enum("queued", "sent", "failed", name="feedback_status")
timestamp = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("reply_to", sa.Text()),
        sa.Column("received_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.Column("status", feedback_status, server_default="queued", nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.Column("last_error", sa.Text()),
        sa.Column("sent_at", timestamp),
    )
    op.create_index("ix_feedback_received_at", "feedback", ["received_at"])
    op.create_index("ix_feedback_status_next_attempt_at", "feedback", ["status", "next_attempt_at"])
    op.create_table(
        "owner_account",
        sa.Column("username", sa.Text(), primary_key=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("token_subject", sa.Uuid(), nullable=False, unique=True),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("action", sa.Text(), primary_key=True),
        sa.Column("client_address", sa.Text(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", timestamp, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("rate_limit_counter")
    op.drop_table("owner_account")
    op.drop_table("feedback")
    feedback_status.drop(op.get_bind())
