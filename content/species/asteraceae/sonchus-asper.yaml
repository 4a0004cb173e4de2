id: 713
scientific_name: Sonchus asper
author: (L.) Hill
synonyms: []
common_names:
  de: Raue Gänsedistel
  de_ch: Raue Gänsedistel
  en: Prickly Sow-thistle
levels: [BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Öhrchen rund, schneckenförmig, dem Stängel angedrückt
    en: Auricles rounded, coiled, pressed against the stem
  - organ: leaf
    de: Blätter derb, glänzend, stechend gezähnt
    en: Leaves firm, glossy, with prickly teeth
morphology:
  de: >-
    Die steifen, glänzend dunkelgrünen Blätter sind ungeteilt oder fiederlappig und am krausen
    Rand stechend gezähnt. Ihre abgerundeten Öhrchen schmiegen sich an den hohlen, milchenden
    Stängel. Die sattgelben, etwa 2 cm breiten Köpfe haben eine krugförmige Hülle. Die flachen
    Früchte sind längs gerippt und zwischen den Rippen glatt.
  en: >-
    The stiff, glossy dark green leaves are undivided or lobed, with prickly teeth along a crisped
    margin. Their rounded auricles hug the hollow, milky stem. The deep yellow heads, about 2
    cm wide, have a flask-shaped involucre. The flat fruits are ribbed lengthwise and smooth between
    the ribs.
facts:
  de: >-
    Sie sieht aus wie eine Distel, doch Milchsaft und gelbe Zungenblüten verraten die Verwandtschaft
    mit dem Lattich. Der Stickstoffzeiger wächst in Gärten und Hackäckern. Paradox: Die Raue hat
    glatte Früchte, die weiche Kohl-Gänsedistel runzelige.
  en: >-
    It looks like a thistle, but latex and yellow strap florets show its kinship with lettuce.
    This nitrogen indicator grows in gardens and root crops. Paradoxically the prickly species
    has smooth fruits and the smooth species wrinkled ones.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [spiny_leaves]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [dandelion_like, thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
