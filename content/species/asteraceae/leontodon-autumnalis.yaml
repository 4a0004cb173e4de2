id: 411
scientific_name: Leontodon autumnalis
author: L.
german_checklist_name: Scorzoneroides autumnalis
synonyms: [Scorzoneroides autumnalis]
common_names:
  de: Herbst-Schuppenlöwenzahn
  de_ch: Herbst-Milchkraut
  en: Autumn Hawkbit
levels: [BRONZE, SILVER]
height_cm: [10, 45]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel gegabelt, unter den Köpfen verdickt und schuppig
    en: Stem forked, thickened and scaly below the heads
  - organ: leaf
    de: Blätter fast kahl, mit schmalen, langen Fiederzipfeln
    en: Leaves almost hairless, with long, narrow side lobes
  - organ: flower
    de: Randblüten außen rötlich gestreift, keine Spreublätter
    en: Outer florets striped reddish beneath, no receptacle scales
morphology:
  de: >-
    Die meist kahlen Rosettenblätter sind tief in schmale, entfernt stehende Zipfel geteilt. Der
    bogig aufsteigende Stängel gabelt sich in wenige Äste, die mehrere Schuppenblättchen tragen
    und allmählich in die Hülle übergehen. Die goldgelben, 2–3 cm breiten Köpfe stehen schon als
    Knospe aufrecht. Die ungeschnäbelten Früchte haben einen gefiederten Pappus.
  en: >-
    The usually hairless rosette leaves are deeply cut into narrow, well-spaced lobes. The upcurving
    stem forks into a few branches that bear several small scales and widen gradually into the
    involucre. The golden heads, 2–3 cm wide, are erect even in bud. The beakless fruits have
    a feathery pappus.
facts:
  de: >-
    Die Art erträgt Tritt, häufigen Schnitt und etwas Streusalz. So sorgt sie in Parkrasen, Weiden
    und an Straßenrändern für das Gelb des Spätsommers. Wegen genetischer Befunde steht sie heute
    meist in der Gattung Scorzoneroides.
  en: >-
    It tolerates trampling, frequent cutting and some road salt, and so supplies the yellow of
    late summer in lawns, pastures and verges. On genetic evidence it is now usually placed in
    the genus Scorzoneroides.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairy, hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
