id: 688
scientific_name: Senecio ovatus
author: (G. Gaertn., B. Mey. & Scherb.) Willd.
synonyms: [Senecio fuchsii]
common_names:
  de: Fuchs-Greiskraut
  de_ch: Fuchs' Greiskraut
  en: Wood Ragwort
levels: [SILVER]
height_cm: [60, 150]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Enthält Pyrrolizidinalkaloide, die Leberschäden und Krebs auslösen können; wird mit der Gewöhnlichen
    Goldrute verwechselt.
  en: >-
    Contains pyrrolizidine alkaloids that can cause liver damage and cancer; it is mistaken for
    Goldenrod.
key_features:
  - organ: flower
    de: Schmale Köpfchen mit meist fünf gelben Zungen
    en: Narrow heads, usually with five yellow rays
  - organ: leaf
    de: Blätter ungeteilt, lanzettlich, fein gesägt, fast kahl
    en: Leaves undivided, lanceolate, finely serrate, almost hairless
morphology:
  de: >-
    Der hohe, oft rotbraune Stängel ist gleichmäßig mit lanzettlichen, scharf gesägten Blättern
    besetzt. Sie sind etwa fünfmal so lang wie breit und auch oben kurz gestielt oder verschmälert.
    Die ausladende Doldenrispe trägt viele Köpfchen mit walzlicher Hülle aus etwa acht Blättchen
    und meist fünf langen, schmalen, hellgelben Zungen.
  en: >-
    The tall, often red-brown stem is evenly set with lanceolate, sharply serrate leaves. They
    are about five times as long as wide, and even the upper are short-stalked or tapered. The
    broad corymb carries many heads with a cylindrical involucre of about eight bracts and usually
    five long, narrow, light yellow rays.
facts:
  de: >-
    Nach Holzschlag oder Windwurf nutzt es den frei werdenden Stickstoff und färbt Lichtungen
    der Bergwälder gelb. Der deutsche Name meint nicht das Tier, sondern den Tübinger Kräuterbuchautor
    Leonhart Fuchs.
  en: >-
    After felling or windthrow it exploits the released nitrogen and turns clearings in upland
    woods yellow. Its older name, Senecio fuchsii, commemorates the sixteenth-century herbalist
    Leonhart Fuchs of Tübingen.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest, forest_edge, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
