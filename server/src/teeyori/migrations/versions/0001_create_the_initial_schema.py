"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hmac", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("signup_birth_date", sa.Date(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("member", "moderator", name="userrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.Column("purged_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("id", "status", name=op.f("uq_users_id_status")),
    )
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_users_status_created_at_id"),
            ["status", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "applied_billing_events",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_billing_events_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applied_billing_events")),
    )
    with op.batch_alter_table("applied_billing_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_applied_billing_events_user_id"), ["user_id"], unique=False
        )

    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "read_id_image",
                "approve_verification",
                "reject_verification",
                "suspend",
                "remove_post",
                "dismiss",
                "reinstate",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("detail", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_audit_entries_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    with op.batch_alter_table("audit_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_audit_entries_action_created_at_id"),
            ["action", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_audit_entries_created_at_id"), ["created_at", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_audit_entries_target_user_id"), ["target_user_id"], unique=False
        )

    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_auth_sessions_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_auth_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "availability",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "slot",
            sa.Enum("am", "pm", "full", name="slot", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_availability_user_id")),
        sa.PrimaryKeyConstraint("user_id", "day", name=op.f("pk_availability")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    with op.batch_alter_table("blocks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_blocks_blocked_id"), ["blocked_id"], unique=False)

    op.create_table(
        "cleared_availability",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "slot",
            sa.Enum("am", "pm", "full", name="slot", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cleared_availability_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "day", name=op.f("pk_cleared_availability")),
    )
    with op.batch_alter_table("cleared_availability", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_cleared_availability_day"), ["day"], unique=False)

    op.create_table(
        "likes",
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_likes_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_likes_to_id")),
        sa.PrimaryKeyConstraint("from_id", "to_id", name=op.f("pk_likes")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("likes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_likes_from_id_created_at_to_id"),
            ["from_id", "created_at", "to_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_likes_to_id_is_dismissed_created_at_from_id"),
            ["to_id", "is_dismissed", "created_at", "from_id"],
            unique=False,
        )

    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("closed_at", sa.DateTime(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(), nullable=False),
        sa.CheckConstraint("user_a_id < user_b_id", name=op.f("ck_matches_sorted_pair")),
        sa.ForeignKeyConstraint(["user_a_id"], ["users.id"], name=op.f("fk_matches_user_a_id")),
        sa.ForeignKeyConstraint(["user_b_id"], ["users.id"], name=op.f("fk_matches_user_b_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("user_a_id", "user_b_id", name=op.f("uq_matches_user_a_id_user_b_id")),
    )
    op.create_table(
        "notification_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "like",
                "match",
                "message",
                "round",
                "verification",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_opt_outs_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_notification_opt_outs")),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("image_keys", sa.JSON(), nullable=False),
        sa.Column("caption", sa.String(), nullable=False),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    with op.batch_alter_table("posts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_posts_author_id_created_at_id"),
            ["author_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_posts_created_at_id"), ["created_at", "id"], unique=False
        )

    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "account_status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "gender",
            sa.Enum("woman", "man", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("prefecture", sa.String(), nullable=False),
        sa.Column(
            "skill_level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                name="skilllevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("average_score", sa.Integer(), nullable=True),
        sa.Column(
            "verification",
            sa.Enum(
                "none",
                "pending",
                "approved",
                "rejected",
                name="verificationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum(
                "everyone",
                "verified_only",
                "paused",
                name="visibility",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_active_at", sa.DateTime(), nullable=False),
        sa.Column("purposes", sa.Integer(), nullable=False),
        sa.Column("years_playing", sa.Integer(), nullable=False),
        sa.Column("nickname", sa.String(), nullable=False),
        sa.Column(
            "search_key",
            sa.String().with_variant(sa.String(collation="C"), "postgresql"),
            nullable=False,
        ),
        sa.Column("bio", sa.String(), nullable=False),
        sa.Column("photo_keys", sa.JSON(), nullable=False),
        sa.Column("am_mask", sa.BigInteger(), nullable=False),
        sa.Column("pm_mask", sa.BigInteger(), nullable=False),
        sa.Column("marked_day_count", sa.Integer(), nullable=False),
        sa.Column("masks_built_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "account_status"],
            ["users.id", "users.status"],
            name=op.f("fk_profiles_user_id_account_status"),
            onupdate="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    with op.batch_alter_table("profiles", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_profiles_masks_built_on"), ["masks_built_on"], unique=False
        )
        batch_op.create_index(
            "ix_profiles_ranking",
            [
                "prefecture",
                "skill_level",
                "gender",
                "marked_day_count",
                "am_mask",
                "pm_mask",
                "birth_date",
                "average_score",
                "purposes",
                "verification",
                "account_status",
                "visibility",
                "last_active_at",
                "user_id",
            ],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_profiles_search_key_user_id"), ["search_key", "user_id"], unique=False
        )

    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "fake",
                "solicitation",
                "harassment",
                "inappropriate",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("evidence", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("evidence_expires_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_reports_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_reports_evidence_expires_at"), ["evidence_expires_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_reports_reporter_id"), ["reporter_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_reports_state_created_at_id"),
            ["state", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_reports_state_target_user_id_reporter_id"),
            ["state", "target_user_id", "reporter_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_reports_target_user_id_state_created_at_id"),
            ["target_user_id", "state", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "skips",
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("until", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_skips_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_skips_to_id")),
        sa.PrimaryKeyConstraint("from_id", "to_id", name=op.f("pk_skips")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("skips", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_skips_until"), ["until"], unique=False)

    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_sub_id", sa.String(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("month1", "month6", "month12", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "canceled_active",
                "past_due",
                "expired",
                name="subscriptionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(), nullable=False),
        sa.Column("last_event_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_subscriptions")),
    )
    with op.batch_alter_table("subscriptions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_subscriptions_state_current_period_end"),
            ["state", "current_period_end"],
            unique=False,
        )

    op.create_table(
        "verification_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("doc_key", sa.String(), nullable=False),
        sa.Column("selfie_key", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "none",
                "pending",
                "approved",
                "rejected",
                name="verificationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "unreadable",
                "birth_date_mismatch",
                "gender_mismatch",
                "face_mismatch",
                "document_not_accepted",
                "document_expired",
                "other",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("submitted_at", sa.DateTime(), nullable=False),
        sa.Column("decided_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_verification_requests_reviewer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verification_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_requests")),
    )
    with op.batch_alter_table("verification_requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_verification_requests_state_submitted_at_id"),
            ["state", "submitted_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_verification_requests_user_id"), ["user_id"], unique=False
        )

    op.create_table(
        "match_members",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("is_acknowledged", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_members_match_id")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["users.id"], name=op.f("fk_match_members_partner_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_match_members_user_id")),
        sa.PrimaryKeyConstraint("match_id", "user_id", name=op.f("pk_match_members")),
        sa.UniqueConstraint(
            "user_id", "partner_id", name=op.f("uq_match_members_user_id_partner_id")
        ),
    )
    op.create_table(
        "post_likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_post_likes_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_likes")),
    )
    with op.batch_alter_table("post_likes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_post_likes_user_id"), ["user_id"], unique=False)

    op.create_table(
        "push_tokens",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ja", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    with op.batch_alter_table("push_tokens", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_push_tokens_auth_session_id"), ["auth_session_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_push_tokens_user_id"), ["user_id"], unique=False)

    op.create_table(
        "rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "accepted",
                "declined",
                "canceled",
                name="roundstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(), nullable=False),
        sa.Column("course", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "eighteen_holes",
                "nine_holes",
                "range",
                "simulator",
                name="roundtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("meeting_point", sa.String(), nullable=True),
        sa.Column(
            "cost_split",
            sa.Enum(
                "each_pays_own",
                "proposer_pays",
                "undecided",
                name="costsplit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["invitee_id"], ["users.id"], name=op.f("fk_rounds_invitee_id")),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_rounds_match_id")),
        sa.ForeignKeyConstraint(["proposer_id"], ["users.id"], name=op.f("fk_rounds_proposer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rounds")),
    )
    with op.batch_alter_table("rounds", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_rounds_invitee_id"), ["invitee_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_rounds_match_id"), ["match_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_rounds_proposer_id"), ["proposer_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_rounds_reminded_at_starts_at"),
            ["reminded_at", "starts_at"],
            unique=False,
        )

    op.create_table(
        "uploads",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "upload_type",
            sa.Enum(
                "profile",
                "post",
                "document",
                "selfie",
                name="uploadtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_uploads_post_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_uploads")),
    )
    with op.batch_alter_table("uploads", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_uploads_expires_at"), ["expires_at"], unique=False)
        batch_op.create_index(batch_op.f("ix_uploads_owner_id"), ["owner_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_uploads_post_id"), ["post_id"], unique=False)

    op.create_table(
        "evidence_images",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("upload_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_evidence_images_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["upload_key"], ["uploads.key"], name=op.f("fk_evidence_images_upload_key")
        ),
        sa.PrimaryKeyConstraint("report_id", "upload_key", name=op.f("pk_evidence_images")),
    )
    with op.batch_alter_table("evidence_images", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_evidence_images_upload_key"), ["upload_key"], unique=False
        )

    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("read_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_messages_match_id")),
        sa.ForeignKeyConstraint(["round_id"], ["rounds.id"], name=op.f("fk_messages_round_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("match_id", "sequence", name=op.f("uq_messages_match_id_sequence")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
