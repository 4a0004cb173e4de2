"""Selects gallery images to illustrate families, genera and trait values."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from itertools import chain, zip_longest
from operator import itemgetter

from florula_content.drawings.canvas_format import DRAWING_VIEWS
from florula_content.models.species import Species
from florula_content.models.trait import Trait, TraitExampleRule, TraitValues
from florula_content.pack.galleries import KIND_ORDER, Galleries, GalleryImage
from florula_content.pack.thumbnail_selection import get_thumbnail_view
from florula_content.trait_values import meets_conditions

TAXON_IMAGE_COUNT = 3

RankedImage = tuple[tuple[int, ...], GalleryImage]


def select_taxon_images(members: Sequence[Species], galleries: Galleries) -> list[GalleryImage]:
    """Returns three images, of different species and genera as far as members allow."""
    images = {species.id: rank_images(species, galleries[species.id]) for species in members}
    ranked_members = sorted(
        members,
        key=lambda species: (KIND_ORDER.index(images[species.id][0].kind), -len(species.levels)),
    )
    genus_counts: Counter[str] = Counter()
    ranks_within_genus = {}
    for species in ranked_members:
        ranks_within_genus[species.id] = genus_counts[species.genus_name]
        genus_counts[species.genus_name] += 1
    ranked_members.sort(key=lambda species: ranks_within_genus[species.id])
    interleaved_images = chain(*zip_longest(*(images[species.id] for species in ranked_members)))
    return [image for image in interleaved_images if image][:TAXON_IMAGE_COUNT]


def rank_images(species: Species, gallery: Sequence[GalleryImage]) -> list[GalleryImage]:
    """Orders gallery by how well an image represents the species at a small size."""
    view = get_thumbnail_view(species)
    return sorted(
        gallery,
        key=lambda image: (
            KIND_ORDER.index(image.kind),
            image.source != view,
            not image.is_quiz_image,
        ),
    )


def select_trait_examples(
    trait: Trait,
    all_species: Sequence[Species],
    values_by_species_id: Mapping[int, TraitValues],
    galleries: Galleries,
) -> dict[str, GalleryImage]:
    """Returns one image by value code, for each value of trait that some species holds.

    Among equally suitable species, the one in the most levels counts as the best known.
    """
    candidates_by_value: defaultdict[str, list[RankedImage]] = defaultdict(list)
    for species in all_species:
        all_values = values_by_species_id[species.id]
        if trait.code not in all_values:
            continue
        values = all_values[trait.code]
        image = find_example_image(trait.example, galleries[species.id])
        preference_count = sum(
            meets_conditions(all_values, {code: preferred_values})
            for code, preferred_values in trait.example.prefer.items()
        )
        for value in values:
            rank = (
                # A drawing shows the first value; a photo is certain to show only a sole value.
                value == values[0],
                len(values) == 1 or image.kind == "drawing",
                preference_count,
                image.kind == trait.example.kind,
                len(values) == 1,
                len(species.levels),
            )
            candidates_by_value[value].append((rank, image))
    return {
        value: max(candidates_by_value[value], key=itemgetter(0))[1]
        for value in trait.values
        if value in candidates_by_value
    }


def find_example_image(rule: TraitExampleRule, gallery: Sequence[GalleryImage]) -> GalleryImage:
    """Returns the image that rule asks for, or else the drawing of its organ or of the habit."""
    view = rule.organ if rule.organ in DRAWING_VIEWS else "habit"
    requested_images = (
        image for image in gallery if image.kind == rule.kind and image.organ == rule.organ
    )
    return next(chain(requested_images, (image for image in gallery if image.source == view)))
