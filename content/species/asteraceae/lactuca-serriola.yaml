id: 397
scientific_name: Lactuca serriola
author: L.
synonyms: [Lactuca scariola]
common_names:
  de: Kompass-Lattich
  de_ch: Wilder Lattich
  en: Prickly Lettuce
levels: [BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Der bittere Milchsaft ist schwach giftig.
  en: The bitter latex is mildly poisonous.
key_features:
  - organ: leaf
    de: Blätter senkrecht gestellt, Mittelrippe unterseits mit Stachelreihe
    en: Leaves held on edge, midrib with a row of prickles beneath
  - organ: flower
    de: Viele kleine blassgelbe Köpfchen in sparriger Rispe
    en: Many small pale yellow heads in a spreading panicle
morphology:
  de: >-
    Der weißliche, harte Stängel führt viel Milchsaft. Die steifen, blaugrünen Blätter sind meist
    buchtig fiederspaltig, umfassen ihn pfeilförmig und drehen ihre Spreite hochkant. Rand und
    Mittelrippe sind bestachelt. In der großen Rispe stehen schlanke, etwa 1 cm breite, hellgelbe
    Köpfchen. Die graubraunen Früchte haben einen langen weißen Schnabel.
  en: >-
    The hard, whitish stem is full of latex. The stiff, blue-green leaves are usually pinnately
    lobed, clasp with an arrow-shaped base and twist their blades on edge. Margin and midrib are
    prickly. The large panicle holds slender, pale yellow heads about 1 cm wide. The grey-brown
    fruits have a long white beak.
facts:
  de: >-
    An sonnigen Standorten weisen die Blattkanten nach Norden und Süden, sodass die Mittagssonne
    die Flächen nur streift. Diese Kompasspflanze breitet sich entlang von Bahnlinien und Straßen
    aus und ist die Stammform des Gartensalats.
  en: >-
    In sunny places the leaf edges point north and south, so that the midday sun only grazes the
    blades. This compass plant spreads along railways and roads and is the wild ancestor of garden
    lettuce.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [spiny_leaves]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [spiny, toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft, beak]
  pappus: [simple_hairs]
  habitat: [ruderal]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
