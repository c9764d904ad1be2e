"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "modules",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum("A1", "A2", "B1", "B2", "C1", "C2", name="level", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", postgresql.JSONB(), nullable=False),
        sa.Column("picture", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("content_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("pack_version", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("is_pack_rendered", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "placement_item_sets",
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum("A1", "A2", "B1", "B2", "C1", "C2", name="level", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("target_lang", "level"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "ui_language",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                "ru",
                name="interfacelanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "theme",
            sa.Enum("system", "light", "dark", name="theme", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reminder_time", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_users_deleted_at",
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "activities",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "lesson",
                "repeatedLesson",
                "cardReview",
                "reviewSession",
                "drillPhrase",
                "tutorExchange",
                "quiz",
                "scenario",
                "gameLevel",
                "mockSection",
                "levelCompletion",
                name="activitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_activities_subject", "activities", ["user_id", "type", "subject_id"], unique=False
    )
    op.create_index("ix_activities_version", "activities", ["user_id", "version"], unique=False)
    op.create_table(
        "cards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("word", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("translation", postgresql.JSONB(), nullable=False),
        sa.Column("example", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("example_translation", postgresql.JSONB(), nullable=False),
        sa.Column("part_of_speech", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("gender", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("picture", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("ease", sa.Float(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("lapses", sa.Integer(), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_cards_lapses",
        "cards",
        ["user_id", "target_lang", sa.literal_column("lapses DESC"), "due_at"],
        unique=False,
    )
    op.create_index("ix_cards_version", "cards", ["user_id", "version"], unique=False)
    op.create_table(
        "daily_usages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("tutor_messages", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "enrollments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum("A1", "A2", "B1", "B2", "C1", "C2", name="level", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "goal",
            sa.Enum(
                "travel",
                "work",
                "relocation",
                "exam",
                "fluency",
                name="goal",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("placement_done", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "target_lang"),
    )
    op.create_index(
        "ix_enrollments_active",
        "enrollments",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "trial", "premium", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "plan",
            sa.Enum("monthly", "yearly", name="plan", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("trial_used", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "game_runs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("walls_broken", sa.Integer(), nullable=False),
        sa.Column("guardian_correct", sa.Integer(), nullable=False),
        sa.Column("duration_ms", sa.BigInteger(), nullable=False),
        sa.Column("star_count", sa.Integer(), nullable=False),
        sa.Column("race_id", sa.Uuid(), nullable=True),
        sa.Column("finished_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_table(
        "lesson_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "notStarted",
                "inProgress",
                "done",
                name="lessonstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("step_index", sa.Integer(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_lesson_progress_version", "lesson_progress", ["user_id", "version"], unique=False
    )
    op.create_table(
        "lessons",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("module_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", postgresql.JSONB(), nullable=False),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["module_id"], ["modules.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_lessons_module_id"), "lessons", ["module_id"], unique=False)
    op.create_table(
        "mock_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exam_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("IELTS", "TOEFL", name="examtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", postgresql.JSONB(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "inProgress",
                "submitted",
                "scored",
                name="examattemptstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sections", postgresql.JSONB(), nullable=False),
        sa.Column("finished_sections", postgresql.JSONB(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("finished_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("elapsed_seconds", sa.Integer(), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("result", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_mock_attempts_due_at"), "mock_attempts", ["due_at"], unique=False)
    op.create_index(op.f("ix_mock_attempts_user_id"), "mock_attempts", ["user_id"], unique=False)
    op.create_table(
        "practiced_words",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("word", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_practiced_words_score",
        "practiced_words",
        ["user_id", "target_lang", "score"],
        unique=False,
    )
    op.create_index(
        "ix_practiced_words_version", "practiced_words", ["user_id", "version"], unique=False
    )
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("transaction_id"),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "speech_attempts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("transcript", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("word_scores", postgresql.JSONB(), nullable=False),
        sa.Column("audio_path", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_speech_attempts_recent",
        "speech_attempts",
        ["user_id", "target_lang", "created_at"],
        unique=False,
    )
    op.create_table(
        "sync_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("enrollment_id", sa.Uuid(), nullable=False),
        sa.Column("scenario_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("state", postgresql.JSONB(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["enrollment_id"], ["enrollments.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_chat_threads_enrollment_id"), "chat_threads", ["enrollment_id"], unique=False
    )
    op.create_index(op.f("ix_chat_threads_user_id"), "chat_threads", ["user_id"], unique=False)
    op.create_table(
        "mock_stages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "section",
            sa.Enum(
                "listening",
                "reading",
                "writing",
                "speaking",
                name="examsection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.Column("clips", postgresql.JSONB(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("deadline", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("answers", postgresql.JSONB(), nullable=False),
        sa.Column("recording_path", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("recording_analysis", postgresql.JSONB(), nullable=True),
        sa.Column("assessments", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["attempt_id"], ["mock_attempts.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_mock_stages_attempt_id"), "mock_stages", ["attempt_id"], unique=False)
    op.create_table(
        "placement_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("enrollment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_lang",
            sa.Enum(
                "en",
                "de",
                "es",
                "fr",
                "it",
                "pt",
                name="targetlanguage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("responses", postgresql.JSONB(), nullable=False),
        sa.Column("current_item", postgresql.JSONB(), nullable=True),
        sa.Column("pronunciation_score", sa.Integer(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["enrollment_id"], ["enrollments.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("enrollment_id"),
    )
    op.create_table(
        "chat_messages",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "tutor", name="chatrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("translation", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("correction", postgresql.JSONB(), nullable=True),
        sa.Column("suggestions", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["thread_id"], ["chat_threads.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("thread_id", "id"),
        sa.UniqueConstraint("thread_id", "position"),
    )


def downgrade() -> None:
    op.drop_table("chat_messages")
    op.drop_table("placement_attempts")
    op.drop_index(op.f("ix_mock_stages_attempt_id"), table_name="mock_stages")
    op.drop_table("mock_stages")
    op.drop_index(op.f("ix_chat_threads_user_id"), table_name="chat_threads")
    op.drop_index(op.f("ix_chat_threads_enrollment_id"), table_name="chat_threads")
    op.drop_table("chat_threads")
    op.drop_table("sync_counters")
    op.drop_index("ix_speech_attempts_recent", table_name="speech_attempts")
    op.drop_table("speech_attempts")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index("ix_practiced_words_version", table_name="practiced_words")
    op.drop_index("ix_practiced_words_score", table_name="practiced_words")
    op.drop_table("practiced_words")
    op.drop_index(op.f("ix_mock_attempts_user_id"), table_name="mock_attempts")
    op.drop_index(op.f("ix_mock_attempts_due_at"), table_name="mock_attempts")
    op.drop_table("mock_attempts")
    op.drop_index(op.f("ix_lessons_module_id"), table_name="lessons")
    op.drop_table("lessons")
    op.drop_index("ix_lesson_progress_version", table_name="lesson_progress")
    op.drop_table("lesson_progress")
    op.drop_table("game_runs")
    op.drop_table("entitlements")
    op.drop_index(
        "ix_enrollments_active", table_name="enrollments", postgresql_where=sa.text("active")
    )
    op.drop_table("enrollments")
    op.drop_table("daily_usages")
    op.drop_index("ix_cards_version", table_name="cards")
    op.drop_index("ix_cards_lapses", table_name="cards")
    op.drop_table("cards")
    op.drop_index("ix_activities_version", table_name="activities")
    op.drop_index("ix_activities_subject", table_name="activities")
    op.drop_table("activities")
    op.drop_index(
        "ix_users_email", table_name="users", postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.drop_index(
        "ix_users_deleted_at",
        table_name="users",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("placement_item_sets")
    op.drop_table("modules")
