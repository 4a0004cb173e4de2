id: 215
scientific_name: Crepis biennis
author: L.
synonyms: []
common_names:
  de: Wiesen-Pippau
  de_ch: Wiesen-Pippau
  en: Rough Hawk's-beard
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [40, 120]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Goldgelbe Köpfe 2,5–3,5 cm, äußere Hüllblätter abstehend
    en: Golden heads 2.5–3.5 cm, outer bracts spreading
  - organ: leaf
    de: Blätter schrotsägeförmig, obere sitzend ohne spitze Öhrchen
    en: Leaves backward-lobed, the upper sessile without pointed auricles
  - organ: fruit
    de: Pappus reinweiß, biegsam, ungefiedert
    en: Pappus pure white, pliable, not feathery
morphology:
  de: >-
    Der gefurchte, unten oft rötliche Stängel ist beblättert und oben doldenrispig verzweigt.
    Die zerstreut rauhaarigen Blätter sind buchtig gezähnt bis fiederteilig, die oberen sitzen
    mit gestutztem Grund. Die goldgelben Zungen sind außen nicht rot. Die schwärzlich grünen inneren
    Hüllblätter sind innen seidig behaart, die äußeren stehen locker ab.
  en: >-
    The furrowed stem, often reddish below, is leafy and branches into a corymb. The sparsely
    rough-haired leaves are wavy-toothed to deeply lobed, the upper sessile with a truncate base.
    The golden florets are not red outside. The blackish-green inner bracts are silky on their
    inner face, and the outer ones spread loosely.
facts:
  de: >-
    Wenn der Löwenzahn verblüht ist, färbt er die Glatthaferwiesen erneut gelb. Als Zweijähriger
    muss er regelmäßig versamen und verschwindet bei Beweidung oder sehr frühem Schnitt. Das Wort
    Pippau stammt aus dem Slawischen.
  en: >-
    Once the dandelions are over, it turns lowland hay meadows yellow again. Being biennial it
    must set seed regularly, and it disappears under grazing or very early cutting. Its German
    name Pippau is of Slavic origin.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [hairy, glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
