from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import migrations, models


def build_vector_field(*field_names: str) -> models.GeneratedField:
    return models.GeneratedField(
        expression=SearchVector(*field_names, config="simple"),
        output_field=SearchVectorField(),
        db_persist=True,
    )


class Migration(migrations.Migration):
    dependencies = [("places", "0002_policies")]

    # A generated field cannot be altered.
    operations = [
        migrations.RemoveIndex("street", "street_by_words"),
        migrations.RemoveField("street", "search_vector"),
        migrations.AddField(
            "street", "search_vector", build_vector_field("name_words", "town_words")
        ),
        migrations.AddField("street", "name_vector", build_vector_field("name_words")),
        migrations.AddIndex(
            "street", GinIndex(fields=["search_vector", "name_vector"], name="street_by_words")
        ),
    ]
